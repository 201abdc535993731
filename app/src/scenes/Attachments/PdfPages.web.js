const FILL = { position: 'absolute', width: '100%', height: '100%', border: 0 };

// Browsers show no PDF in a sandboxed frame. The copy's type is set by the planner, so it can be nothing else.
const PdfPages = ({ name, uri }) => <iframe title={name} src={`${uri}#navpanes=0&view=FitH`} style={FILL} />;

export default PdfPages;
