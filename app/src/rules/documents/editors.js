// The `by` of an edit is a device's id, with the stint of its store (services/store/stamps.js). Release 1.0.0 gives the id alone.

export const editorOf = (deviceId, stint) => `${deviceId}/${stint}`;

export const deviceOf = (editor) => editor.split('/')[0];

export const isOnSameDevice = (edit, other) => deviceOf(edit.by) === deviceOf(other.by);
