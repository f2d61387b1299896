import { describe, expect, it } from 'vitest';

import { MAX_REGISTRATIONS_PER_USER } from '../../src/counts/registrations/registrationService';
import { sessions } from '../../src/sessions/sessionTable';
import { buildFormIds, CountSimulation } from './support/countSimulation';

describe('an account at its registration limit', () => {
  function setUpFullAccount() {
    const simulation = new CountSimulation();
    const device = simulation.createDevice('user');
    simulation.seedRegistrations(device, buildFormIds(MAX_REGISTRATIONS_PER_USER));
    return { simulation, device };
  }

  it('cannot register from another installation', async () => {
    const { simulation } = setUpFullAccount();

    const registration = simulation.registerForm(simulation.createDevice('user'), 'form-0');

    await expect(registration).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it('can repeat a registration', async () => {
    const { simulation, device } = setUpFullAccount();

    expect(await simulation.registerForm(device, 'form-0')).toMatchObject({ formId: 'form-0' });
  });

  it('does not limit another account', async () => {
    const { simulation } = setUpFullAccount();
    const device = simulation.createDevice('other-user');

    expect(await simulation.registerForm(device, 'form-0')).toMatchObject({ formId: 'form-0' });
  });
});

describe('a registration whose session ends during its first check', () => {
  it('is refused as unauthorized', async () => {
    const simulation = new CountSimulation();
    simulation.gateway.interceptCall = () => simulation.database.delete(sessions).run();

    const registration = simulation.registerForm(simulation.createDevice(), 'form');

    await expect(registration).rejects.toMatchObject({ code: 'unauthorized' });
  });
});
