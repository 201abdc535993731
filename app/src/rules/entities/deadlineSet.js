export default { label: 'deadline set', fields: {} };
