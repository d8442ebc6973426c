import './support/native-device-mocks';
import './support/native-view-mocks';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getItem } from 'expo-secure-store';
import { AppRegistry, Linking } from 'react-native';

jest.mock('expo-video', () => ({}));

test('offers the hotline when the keystore fails at launch', () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
  getItem.mockImplementation(() => {
    throw new Error('Could not decrypt the value');
  });
  Linking.openURL.mockResolvedValue(true);
  process.env.EXPO_PUBLIC_API_URL = 'https://api.invalid';
  require('../../mobile/index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);

  fireEvent.press(screen.getByRole('button', { name: 'Call the hotline now' }));

  expect(Linking.openURL).toHaveBeenCalledWith('tel:911');
});
