/** A line costs nearly as much in each block that it crosses, so large blocks are fastest. */
export const MAX_BLOCK_PIXEL_COUNT = 2_500_000;
