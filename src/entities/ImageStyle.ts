export const IMAGE_STYLES = ['realistic', 'toy'] as const;

export type ImageStyle = (typeof IMAGE_STYLES)[number];
