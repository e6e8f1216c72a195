const setting: unknown = process.env.EXPO_PUBLIC_API_URL;

if (typeof setting !== 'string' || !/^https?:\/\/./.test(setting)) {
  throw new Error(
    "Build the app with EXPO_PUBLIC_API_URL set to the server's address, such as https://study.example.com",
  );
}

export const apiUrl = setting.replace(/\/$/, '');
