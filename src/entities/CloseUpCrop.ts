/** A square region of a food image. `x` and `y` locate its top-left corner; all values are fractions of the image side. */
export type CloseUpCrop = {x: number; y: number; size: number};
