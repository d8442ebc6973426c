/** For a phone in airplane mode, so that no request reaches `url`. */
export const offlineApi = {
  url: 'http://api.invalid',
  sessions: [
    {
      token: 'token',
      user: {
        id: 'citizen',
        role: 'citizen',
        fullName: 'Demo Citizen',
        phone: '+639170000000',
        villageCode: 'village',
        verification: 'verified',
      },
    },
  ],
};
