export default { label: 'closed day', fields: {} };
