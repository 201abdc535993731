const FILL = { position: 'absolute', width: '100%', height: '100%', border: 0 };

// Keeping the planner's origin lets the page be drawn at once in this process. Scripts, forms and navigation stay off.
const HtmlPage = ({ name, html }) => <iframe title={name} sandbox="allow-same-origin" srcDoc={html} style={FILL} />;

export default HtmlPage;
