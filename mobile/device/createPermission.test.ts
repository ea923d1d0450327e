import { describe, expect, it } from 'vitest';

import { createPermission } from './createPermission';

function createPermissionWith(response) {
  const getResponse = async () => response;
  return createPermission(getResponse, getResponse);
}

describe('createPermission', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('maps %j to %s', async (response, state) => {
    expect(await createPermissionWith(response).getState()).toBe(state);
  });

  it('stays denied after a refusal that Android would let the app repeat', async () => {
    const permission = createPermissionWith({ granted: false, canAskAgain: true });

    await permission.request();

    expect(await permission.getState()).toBe('denied');
  });
});
