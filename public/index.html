<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8">
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
		<meta name="color-scheme" content="light dark">
		<!-- A browser's translation service would be sent the owner's text. -->
		<meta name="google" content="notranslate">
		<title>Private Library</title>
		<style>
			html,
			body,
			#root {
				height: 100%;
				margin: 0;
			}
			body {
				overflow: hidden;
				background: light-dark(#fff, #000);
			}
			#root {
				display: flex;
			}
		</style>
	</head>
	<body>
		<noscript>Private Library needs JavaScript.</noscript>
		<div id="root"></div>
	</body>
</html>
