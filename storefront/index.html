<!doctype html>
<html lang="es">
	<head>
		<meta charset="utf-8" />
		<meta content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" name="viewport" />
		<link href="/src/icon.svg" rel="icon" type="image/svg+xml" />
		<!--page-head-->
	</head>
	<body>
		<div id="root"></div>
		<script src="/src/main.tsx" type="module"></script>
	</body>
</html>
