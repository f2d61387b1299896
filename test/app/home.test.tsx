import { fireEvent, screen } from '@testing-library/react-native';

import { pressLabel, pressText, setUpApp } from './support/launchApp';

const launchApp = setUpApp();

describe('going back from the Template Picker with a typed title', () => {
  async function typeTitleAndGoBack() {
    await launchApp();
    await pressLabel('New Form');
    fireEvent.changeText(await screen.findByLabelText('Form title'), 'Open day');
    await pressLabel('Back');
  }

  it('keeps the title if the user keeps editing', async () => {
    await typeTitleAndGoBack();

    await pressLabel('Keep editing');

    expect(screen.getByDisplayValue('Open day')).toBeOnTheScreen();
  });

  it('returns to the Form List if the user discards it', async () => {
    await typeTitleAndGoBack();

    await pressLabel('Discard');

    expect(await screen.findByLabelText('Search forms')).toBeOnTheScreen();
  });
});

describe('a screen that crashes', () => {
  async function crashSettings() {
    const { device, diagnostics } = await launchApp();
    const reportFailure = jest.spyOn(diagnostics, 'reportFailure');
    const logError = jest.spyOn(console, 'error').mockImplementation();
    Reflect.deleteProperty(device, 'info');
    await pressLabel('Account and settings');
    await screen.findByText('Something went wrong');
    logError.mockRestore();
    return reportFailure;
  }

  it('is reported to diagnostics', async () => {
    expect(await crashSettings()).toHaveBeenCalledWith('crash', expect.any(TypeError));
  });

  it('restarts at the Form List', async () => {
    await crashSettings();

    await pressLabel('Try again');

    expect(await screen.findByLabelText('Search forms')).toBeOnTheScreen();
  });
});

it('reopens a removed form from Browse Drive without the broader access', async () => {
  await launchApp();
  await pressLabel('More actions for Workshop feedback');
  await pressText('Remove from this phone');
  await pressLabel('Remove');
  await pressLabel('Browse Drive');

  await pressLabel('Show only forms made in Formfold');
  await pressText('Workshop feedback');

  expect(await screen.findByTestId('builder-list')).toBeOnTheScreen();
});
