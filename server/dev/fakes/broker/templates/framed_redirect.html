<!doctype html>
<title>Returning to Fourscore</title>
<script>parent.postMessage({navigateTo: {{ url | tojson }}}, '*');</script>
