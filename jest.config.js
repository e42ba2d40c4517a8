// Packages that ship untranspiled or as ES modules only.
const transformed = [
	"(jest-)?react-native",
	"@react-native",
	"expo",
	"@expo",
	"standard-navigation",
	"@shopify/flash-list",
	"@exodus/bytes",
	"htmlparser2",
	"entities",
	"dom(handler|utils|elementtype|-serializer)",
	"markdown-it-",
	"get-east-asian-width",
	"@mermaid-js",
	"mediabunny",
];

module.exports = {
	preset: "jest-expo",
	resolver: "react-native-worklets/jest/resolver.js",
	testMatch: ["<rootDir>/src/__tests__/**/*.test.ts?(x)"],
	setupFiles: ["react-native-gesture-handler/jestSetup.js", "./src/__tests__/support/setup.ts"],
	transform: { "\\.mjs$": "babel-jest" },
	transformIgnorePatterns: [
		`/node_modules/(?!${transformed.join("|")})`,
		"/node_modules/react-native-reanimated/plugin/",
		"/node_modules/@react-native/babel-preset/",
	],
	moduleNameMapper: {
		"^@/(.*)$": "<rootDir>/$1",
		"^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src",
	},
	modulePathIgnorePatterns: ["<rootDir>/(dist|build)/"],
	// A cold run transforms whole libraries inside the first test that loads them.
	testTimeout: 240_000,
};
