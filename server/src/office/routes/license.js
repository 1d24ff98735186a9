import {AppError} from '@sokuten/core';
import {Router} from 'express';

import {validateLicenseKey} from '../../accounts/licensing.js';
import {describeError} from '../middleware/errorPages.js';
import {buildBadge} from '../views/badges.js';
import {formatDate} from '../views/formatters.js';
import {renderPage} from '../views/renderPage.js';

const VISIBLE_KEY_LENGTH = 4;
const STATUS_TONES = {
  none: 'neutral',
  active: 'success',
  expired: 'warning',
  invalid: 'danger',
};
const REFUSAL_CODES = {
  expired: 'licenseKeyExpired',
  invalid: 'licenseKeyInvalid',
};

function renderLicensePage(request, keyError) {
  const {texts, language, user} = request;
  const {licenseKey, licenseStatus, licenseExpiresAt} = user;
  const hasExpiryDate = ['active', 'expired'].includes(licenseStatus);
  return renderPage(request, 'license', {
    title: texts.navigation.license,
    keySuffix: licenseKey?.slice(-VISIBLE_KEY_LENGTH),
    statusBadge: buildBadge(
      STATUS_TONES[licenseStatus],
      texts.license.statuses[licenseStatus],
    ),
    statusDescription: texts.license.descriptions[licenseStatus],
    expiryDate: hasExpiryDate && formatDate(licenseExpiresAt, language),
    enteredKey: request.body?.key,
    keyError,
  });
}

async function linkLicenseKey(dependencies, {body, ip, user}) {
  const {status} = await validateLicenseKey(dependencies, body, ip, user);
  if (status !== 'active') {
    throw new AppError(
      REFUSAL_CODES[status],
      `key has the status ${status}, expected active`,
    );
  }
}

export function createLicenseRouter(dependencies) {
  const router = Router();

  router.get('/', (request, response) => {
    response.send(renderLicensePage(request));
  });

  router.post('/', async (request, response) => {
    try {
      await linkLicenseKey(dependencies, request);
      response.redirect(303, '/office?notice=licenseLinked');
    } catch (error) {
      const {status, message} = describeError(
        error,
        request,
        dependencies.logger,
      );
      response.status(status).send(renderLicensePage(request, message));
    }
  });

  return router;
}
