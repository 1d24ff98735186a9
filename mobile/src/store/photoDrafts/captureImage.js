import {AppError, inspectCapture} from '@sokuten/core';

const CAPTURE_TIMEOUT_MS = 15_000;
const QUARTER_TURNS_PER_TURN = 4;

/** On Android a capture can fail without ever settling. */
function takePictureWithTimeout(viewfinder) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), CAPTURE_TIMEOUT_MS);
    viewfinder
      .takePicture()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** The camera orients a picture by the device, which can disagree with the screen. */
function estimateQuarterTurns(deviceQuarterTurns, screenQuarterTurns) {
  if (deviceQuarterTurns === null || screenQuarterTurns === null) {
    return 0;
  }
  return (
    (deviceQuarterTurns - screenQuarterTurns + QUARTER_TURNS_PER_TURN) %
    QUARTER_TURNS_PER_TURN
  );
}

/**
 * Takes a picture and checks that it is a complete JPEG. Resolves to
 * `{uri, sourceSize, quarterTurns}`, where `quarterTurns` is the estimated
 * clockwise rotation into the frame on screen. The caller owns the file.
 */
export async function captureImage(
  viewfinder,
  {crashReporter, fileSystem, orientation},
) {
  let picture = null;
  try {
    const screenQuarterTurns = await orientation.getScreenQuarterTurns();
    picture = await takePictureWithTimeout(viewfinder);
    if (!picture) {
      throw new Error(
        `takePicture gave no picture within ${CAPTURE_TIMEOUT_MS} ms`,
      );
    }
    return {
      uri: picture.uri,
      sourceSize: inspectCapture(await fileSystem.readBytes(picture.uri)),
      quarterTurns: estimateQuarterTurns(
        picture.deviceQuarterTurns,
        screenQuarterTurns,
      ),
    };
  } catch (error) {
    crashReporter.recordError(error);
    if (picture) {
      await fileSystem.deleteFile(picture.uri);
    }
    throw new AppError('captureFailed', error.message);
  }
}
