<!doctype html>
<title>Blank page, on which tests fill the storage of this origin</title>
<link rel="icon" href="data:," />
