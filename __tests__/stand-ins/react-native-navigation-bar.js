export const NavigationBar = {setBarStyle: jest.fn()};
