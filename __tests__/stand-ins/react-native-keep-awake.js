export const activateKeepAwake = jest.fn();
export const deactivateKeepAwake = jest.fn();
