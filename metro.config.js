const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Asked for by name, its phone twin is picked first and then not found among the package's exports.
const UTF16 = `${__dirname}/node_modules/@exodus/bytes/utf16.js`;

// Metro does not read the "imports" map through which MathJax names its font and chemistry parser.
config.resolver.resolveRequest = (context, name, platform) =>
	context.resolveRequest(
		context,
		name
			.replace(/^#default-font\//, "@mathjax/mathjax-tex-font/js/")
			.replace(/^#mhchem\//, "mhchemparser/dist/")
			.replace(/^@exodus\/bytes\/utf16\.js$/, UTF16),
		platform,
	);

// A module runs when it is first used, so that starting does not wait for what other screens need.
config.transformer.getTransformOptions = async () => ({
	transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The log names an error by its class. A gesture handler that keeps its name stops drags in a browser.
config.transformer.minifierConfig.keep_classnames = /(?<!GestureHandler)$/;

module.exports = config;
