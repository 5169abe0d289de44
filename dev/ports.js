const fs = require('node:fs');
const path = require('node:path');

const settingsFile = path.join(__dirname, '..', '.env');
if (fs.existsSync(settingsFile)) process.loadEnvFile(settingsFile);

const server = Number(process.env.PORT || 8787);

/** Where the three programs of `npm run dev` listen. */
module.exports = { server, helper: server + 1, metro: Number(process.env.RCT_METRO_PORT || 8081) };
