export const startAssistant = () => {};
