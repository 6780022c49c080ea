/** Adds the operator's settings to app.json. A build that lacks a required one is refused. */
module.exports = ({ config }) => {
  const apiUrl = process.env.FOURSCORE_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`FOURSCORE_API_URL must be an https:// URL, got ${JSON.stringify(apiUrl)}`);
  }
  const googleServicesFile = process.env.GOOGLE_SERVICES_JSON;
  if (process.env.EAS_BUILD_PLATFORM === 'android' && !googleServicesFile) {
    throw new Error(
      'GOOGLE_SERVICES_JSON must be set for an Android build, which needs it for FCM',
    );
  }
  return {
    ...config,
    android: { ...config.android, googleServicesFile },
    extra: { ...config.extra, apiUrl: apiUrl.replace(/\/$/, '') },
  };
};
