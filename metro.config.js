const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Metro does not read the "imports" map through which MathJax names its font and chemistry parser.
config.resolver.resolveRequest = (context, name, platform) =>
	context.resolveRequest(
		context,
		name
			.replace(/^#default-font\//, "@mathjax/mathjax-tex-font/js/")
			.replace(/^#mhchem\//, "mhchemparser/dist/"),
		platform,
	);

module.exports = config;
