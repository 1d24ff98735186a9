import {Router} from 'express';

import {registerUser, signInUser} from '../../accounts/authentication.js';
import {deleteSession} from '../../db/sessions.js';
import {describeError} from '../middleware/errorPages.js';
import {
  clearSessionCookie,
  setSessionCookie,
} from '../middleware/sessionCookie.js';
import {renderPage} from '../views/renderPage.js';

const FORMS = [
  {path: '/sign-in', startSession: signInUser, isRegistration: false},
  {path: '/register', startSession: registerUser, isRegistration: true},
];

/** Only an office path is followed, so that a link cannot send the user to another site. */
function getReturnPath({query: {returnTo}}) {
  return typeof returnTo === 'string' && returnTo.startsWith('/office/')
    ? returnTo
    : '/office';
}

function renderForm(request, {isRegistration, error}) {
  const {signIn, register} = request.texts.account;
  return renderPage(request, 'signIn', {
    title: isRegistration ? register : signIn,
    isRegistration,
    email: request.body?.email,
    emailError: error?.field === 'email' && error.message,
    passwordError: error?.field === 'password' && error.message,
    isPasswordFocused: Boolean(error) && error.field !== 'email',
    formError: !error?.field && error?.message,
  });
}

export function createSignInRouter(dependencies) {
  const {database, logger} = dependencies;
  const router = Router();

  for (const {path, startSession, isRegistration} of FORMS) {
    router.get(path, (request, response) => {
      if (request.user) {
        response.redirect(getReturnPath(request));
      } else {
        response.send(renderForm(request, {isRegistration}));
      }
    });

    router.post(path, async (request, response) => {
      try {
        const {token} = await startSession(
          dependencies,
          request.body,
          request.ip,
        );
        setSessionCookie(request, response, token);
        response.redirect(303, getReturnPath(request));
      } catch (thrownError) {
        const error = describeError(thrownError, request, logger);
        response
          .status(error.status)
          .send(renderForm(request, {isRegistration, error}));
      }
    });
  }

  router.post('/sign-out', async (request, response) => {
    if (request.user) {
      await deleteSession(database, request.sessionToken);
    }
    clearSessionCookie(request, response);
    response.redirect(303, '/office/sign-in');
  });

  return router;
}
