import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  type DeviceState,
  SYSTEM_SETTINGS_URL,
} from '../../../dev/fakes/device';
import { renderApp, TestServerError } from '../../../dev/testing';
import { pressButton, typeText } from '../../../dev/testing/userActions';
import { buildProspect } from '../../../dev/testServer/routes/onboarding';

async function openNameStep(device?: Partial<DeviceState>) {
  let user = buildProspect();
  const environment = await renderApp({
    session: 'prospect',
    now: '2027-01-10T12:00:00Z',
    device,
    routes(server) {
      server.on('get', '/me', () => user);
      server.on('post', '/kyc', () => {
        user = { ...user, kycStatus: 'pending' };
        return user;
      });
    },
  });
  await pressButton('Start');
  return environment;
}

async function submitName(dateOfBirth = '1990-05-17') {
  await typeText('First name', 'Camille');
  await typeText('Last name', 'Martin');
  await pressButton(/^Date of birth/);
  fireEvent.changeText(screen.getByTestId('date-picker'), dateOfBirth);
  await pressButton('Continue');
}

async function openDocumentStep(device?: Partial<DeviceState>) {
  const environment = await openNameStep(device);
  await submitName();
  await typeText('Street and number', '12 rue des Lilas');
  await typeText('Postcode', '69003');
  await typeText('City', 'Lyon');
  await pressButton('Continue');
  return environment;
}

async function openCameraStep(device?: Partial<DeviceState>) {
  const environment = await openDocumentStep(device);
  await pressButton('Continue');
  return environment;
}

async function submitPhotos(sourceButton = 'Take photo') {
  await pressButton(sourceButton);
  await pressButton('Use this photo');
  await pressButton(sourceButton);
  await pressButton('Send for review');
}

describe('details', () => {
  it('refuses a person one day short of 18', async () => {
    await openNameStep();

    await submitName('2009-01-11');

    expect(screen.getByText(/You must be 18 or over/)).toBeOnTheScreen();
  });

  it('accepts a person on their 18th birthday', async () => {
    await openNameStep();

    await submitName('2009-01-10');

    expect(screen.getByText('Your home address')).toBeOnTheScreen();
  });

  it('refuses a document from another country', async () => {
    await openDocumentStep();

    await pressButton(/^Issuing country/);
    await typeText('Search', 'Germany');
    fireEvent.press(await screen.findByRole('radio', { name: 'Germany' }));

    expect(screen.getByText(/issued by the country where/)).toBeOnTheScreen();
  });

  it('keeps the typed values when going back a step', async () => {
    await openDocumentStep();

    await pressButton('Back');

    expect(screen.getByLabelText('City')).toHaveDisplayValue('Lyon');
  });

  it('asks before discarding typed values', async () => {
    await openNameStep();
    await typeText('First name', 'Camille');

    await pressButton('Back');
    await pressButton('Leave');

    expect(await screen.findByText("Let's check it's you")).toBeOnTheScreen();
  });
});

describe('upload', () => {
  it('sends the details and both photos, then shows the pending state', async () => {
    const { server } = await openCameraStep();

    await submitPhotos();

    await screen.findByText('Checking your identity');
    const [request] = server.getRequests('post', '/kyc');
    expect(
      Object.fromEntries(request?.body as Iterable<[string, unknown]>)
    ).toEqual({
      firstName: 'Camille',
      lastName: 'Martin',
      dateOfBirth: '1990-05-17',
      line1: '12 rue des Lilas',
      postalCode: '69003',
      city: 'Lyon',
      documentType: 'passport',
      documentCountry: 'FR',
      documentPhoto: expect.anything(),
      selfie: expect.anything(),
    });
  });

  it('deletes both photos afterwards', async () => {
    const { device } = await openCameraStep();

    await submitPhotos();

    await screen.findByText('Checking your identity');
    expect(device.records.deletedPhotos).toHaveLength(2);
  });

  it('returns to the step of a field that the server refuses', async () => {
    const { server } = await openCameraStep();
    server.on('post', '/kyc', () => {
      throw new TestServerError(422, 'invalid_address', {
        field: 'postalCode',
      });
    });

    await submitPhotos();

    expect(
      await screen.findByText('Check this part of your address')
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('69003');
  });

  it('clears the error of an unreadable photo when it is retaken', async () => {
    const { server } = await openCameraStep();
    server.on('post', '/kyc', () => {
      throw new TestServerError(422, 'image_invalid', {
        field: 'documentPhoto',
      });
    });
    await submitPhotos();
    await screen.findByText(/We couldn't read this photo/);

    await pressButton('Retake');
    await pressButton('Take photo');

    expect(screen.queryByText(/We couldn't read this photo/)).toBeNull();
  });
});

describe('camera denied', () => {
  it('completes the check from the library', async () => {
    await openCameraStep({ isCameraAllowed: false });

    await submitPhotos('Choose from library');

    expect(await screen.findByText('Checking your identity')).toBeOnTheScreen();
  });

  it('links to the system settings', async () => {
    const { device } = await openCameraStep({ isCameraAllowed: false });

    await pressButton('Open settings');

    expect(device.getState().openedUrl).toBe(SYSTEM_SETTINGS_URL);
  });

  it('shows the camera after it is allowed in the settings', async () => {
    const { device } = await openCameraStep({ isCameraAllowed: false });

    await act(async () =>
      device.update({ appStatus: 'background', isCameraAllowed: true })
    );
    await act(async () => device.update({ appStatus: 'active' }));

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});
