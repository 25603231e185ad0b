export const createFakeFileServices = () => ({});
