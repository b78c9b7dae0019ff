export const startStatusJob = () => {};
