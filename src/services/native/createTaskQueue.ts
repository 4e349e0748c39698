export type TaskQueue = {
    /** Runs `task` once every earlier task has settled. A rejection goes to `onError` and does not stop the queue. */
    enqueueTask(task: () => unknown, onError?: () => void): void;
};

export function createTaskQueue(): TaskQueue {
    let lastTask: Promise<unknown> = Promise.resolve();

    return {
        enqueueTask: (task, onError) => {
            lastTask = lastTask.then(task).catch(() => onError?.());
        },
    };
}
