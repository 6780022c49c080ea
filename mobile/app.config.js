/** Adds the operator's settings to app.json. A build without an HTTPS API address is refused. */
module.exports = ({ config }) => {
  const apiUrl = process.env.FOURSCORE_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`FOURSCORE_API_URL must be an https:// URL, got ${JSON.stringify(apiUrl)}`);
  }
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
    extra: { ...config.extra, apiUrl: apiUrl.replace(/\/$/, '') },
  };
};
