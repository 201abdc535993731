/* global crypto */
import { v4 as uuid } from 'uuid';

// ical-generator calls this for every event, and Hermes lacks it. Given options, uuid does not call it back.
crypto.randomUUID ??= () => uuid({});

export { default } from 'ical-generator';
