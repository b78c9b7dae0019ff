export const startPipeline = () => {};
