// Packages that ship only ES modules or untransformed React Native code.
const transformed = [
	"@?react-native",
	"@?expo",
	"@react-navigation",
	"standard-navigation",
	"@shopify/flash-list",
	"gifted-charts-core",
	"lucide-react-native",
	"uqr",
];

const project = (platform) => ({
	preset: `jest-expo/${platform}`,
	displayName: platform,
	testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
	setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/support/native-modules.ts"],
	transform: { "\\.mjs$": ["babel-jest", { caller: { name: "metro", bundler: "jest", platform } }] },
	transformIgnorePatterns: [`/node_modules/(?!(${transformed.join("|")}))`, "/@react-native/babel-preset/"],
	moduleNameMapper: {
		"^@/(.*)$": "<rootDir>/src/$1",
		// Jest has no XMLHttpRequest, so calls reach the real server through Node.
		"^axios$": require.resolve("axios"),
	},
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 120_000, maxWorkers: 2 };
