import which from 'which';

/** Launches the Chromium named by `CHROMIUM_PATH`, or `chromium` on `PATH`. */
export const chromiumLaunchOptions = {
  executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
  args: ['--disable-quic', '--disable-gpu'],
};
