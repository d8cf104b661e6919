function loadConfig(extra: object) {
  jest.resetModules();
  jest.doMock("expo-constants", () => ({ expoConfig: { extra } }));
  return require("./config").config;
}

test.each(["https://api.example.org", "https://api.example.org/"])(
  "the build's address %s is given without a trailing slash",
  (apiUrl) => {
    expect(loadConfig({ apiUrl }).apiUrl).toBe("https://api.example.org");
  },
);

test("a build without an address fails with the variable's name", () => {
  expect(() => loadConfig({})).toThrow("EXPO_PUBLIC_API_URL");
});
