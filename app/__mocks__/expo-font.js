export const loadAsync = async () => {};
