/* Runs in the page. It replaces the picture of Chromium's fake camera with the image last passed to `setCameraImage`. */
(() => {
  const FRAME_INTERVAL_MS = 100;
  // A page that is not a secure context, such as about:blank, has no camera.
  if (!navigator.mediaDevices) return;
  const openDevice = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  const image = new Image();

  window.setCameraImage = dataUrl => {
    image.src = dataUrl;
    return image.decode();
  };

  navigator.mediaDevices.getUserMedia = async constraints => {
    // Opening the device applies the page's camera permission.
    (await openDevice(constraints)).getTracks().forEach(track => track.stop());
    await image.decode();
    const canvas = document.createElement('canvas');
    const context = canvas.getContext('2d');
    const stream = canvas.captureStream();

    function drawFrame() {
      if (!stream.active) return;
      if (image.complete) {
        Object.assign(canvas, {width: image.naturalWidth, height: image.naturalHeight});
        context.drawImage(image, 0, 0);
      }
      setTimeout(drawFrame, FRAME_INTERVAL_MS);
    }
    drawFrame();
    return stream;
  };
})();
