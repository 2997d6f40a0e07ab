// An installed app starts without signal by itself. Only the browser twin has anything to set up.
