// A phone's camera module decodes QR codes itself. Only the browser twin has anything to set up.
