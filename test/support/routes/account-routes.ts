import { ALL_ROLES, CITIZEN, DISPATCHER, PUBLIC } from './expected-roles';
import { PHOTO } from './route-records';

const PHONE = '0917 000 0555';

export const ACCOUNT_ROUTES = {
  'POST /auth/otp': {
    roles: PUBLIC,
    createSample: () => ({ body: { phone: PHONE, language: 'ceb' } }),
  },
  'POST /auth/verify': {
    roles: PUBLIC,
    sampleStatus: 400,
    createSample: () => ({ body: { phone: PHONE, code: '000000', language: 'ceb' } }),
  },
  'DELETE /auth/session': { roles: ALL_ROLES },

  'GET /me': { roles: ALL_ROLES },
  'DELETE /me': { roles: ALL_ROLES },
  'DELETE /me/deletion-request': { roles: CITIZEN },
  'PUT /me/consent': { roles: ALL_ROLES, createSample: () => ({ body: { version: 1 } }) },
  'PUT /me/profile': {
    roles: ALL_ROLES,
    createSample: ({ otherCitizen: { fullName, birthdate, villageCode } }) => ({
      body: { fullName, birthdate, villageCode, emergencyContactPhone: PHONE },
    }),
  },
  'PATCH /me/preferences': {
    roles: ALL_ROLES,
    createSample: () => ({ body: { language: 'fil', isAlertPushEnabled: false } }),
  },
  'GET /me/notifications': { roles: ALL_ROLES, createSample: () => ({ query: { afterId: 0 } }) },
  'PUT /me/notifications/read-mark': {
    roles: ALL_ROLES,
    createSample: () => ({ body: { lastReadId: '1' } }),
  },
  'PUT /me/push-token': {
    roles: ALL_ROLES,
    createSample: () => ({ body: { pushToken: 'ExpoPushToken[sample]' } }),
  },

  'PUT /me/verification-photos/:kind': {
    roles: CITIZEN,
    createSample: ({ applicant }) => ({
      caller: applicant,
      params: { kind: 'selfie' },
      body: PHOTO,
    }),
  },
  'POST /me/verification': {
    roles: CITIZEN,
    createSample: ({ applicant }) => ({ caller: applicant }),
  },
  'GET /verification-requests': { roles: DISPATCHER },
  'GET /users': { roles: DISPATCHER, createSample: () => ({ query: { query: 'Demo' } }) },
  'GET /users/:id': {
    roles: DISPATCHER,
    createSample: ({ reporter }) => ({ params: { id: reporter.id } }),
  },
  'POST /users/:id/verification-decision': {
    roles: DISPATCHER,
    createSample: () => ({
      body: { decision: 'rejected', method: 'id_photo', rejectReason: 'Blurred' },
    }),
  },
  'GET /users/:id/verification-photos/:kind/link': {
    roles: DISPATCHER,
    createSample: () => ({ params: { kind: 'selfie' } }),
  },
  // The signature is the credential.
  'GET /verification-photos/:viewerId/:userId/:kind': {
    roles: PUBLIC,
    createSample: ({ dispatcher, applicant, photoUrl }) => ({
      params: { viewerId: dispatcher.id, userId: applicant.id, kind: 'selfie' },
      query: Object.fromEntries(photoUrl.searchParams),
    }),
  },

  'GET /staff': { roles: DISPATCHER },
  'POST /staff': {
    roles: DISPATCHER,
    createSample: () => ({ body: { phone: PHONE, fullName: 'Demo Driver', role: 'responder' } }),
  },
  'PUT /users/:id/role': {
    roles: DISPATCHER,
    createSample: () => ({ body: { role: 'responder' } }),
  },
};
