const path = require('node:path');
const compression = require('compression');
const express = require('express');
const helmet = require('helmet');

const directives = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'", 'blob:'],
  // react-native-web and styled-components write styles at run time, and the daily sheet's frame inherits this policy.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'", 'data:'],
  frameSrc: ["'self'", 'blob:'],
  // The user may sync with another server: any over TLS, or one on their own machine.
  connectSrc: ["'self'", 'data:', 'blob:', 'https:', 'http://localhost:*', 'http://127.0.0.1:*'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'self'"],
};

/** The built browser app. Vite puts a hash in the name of everything under assets/; all else is checked again at each use. */
const servePlanner = ({ webDir }) => {
  const hashed = path.resolve(webDir, 'assets') + path.sep;
  const setHeaders = (res, file) => res.set('Cache-Control', file.startsWith(hashed) ? 'public, max-age=31536000, immutable' : 'no-cache');
  return [
    helmet({ contentSecurityPolicy: { useDefaults: false, directives }, strictTransportSecurity: { includeSubDomains: false } }),
    compression(),
    express.static(webDir, { setHeaders }),
  ];
};

module.exports = { servePlanner };
