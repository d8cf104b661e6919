# The server's direct dependencies. docs/development.md says how to lock them again.
channels:
  - conda-forge
platforms:
  - linux-64
dependencies:
  - python=3.12
  # HTTP and Socket.IO
  - flask
  - flask-compress
  - flask-cors
  - flask-jwt-extended
  - flask-socketio
  - simple-websocket
  - gevent
  # Later versions raise in the finalizers that take one of gevent 25.9's locks at exit.
  - greenlet<3.4
  - gunicorn
  - apispec
  - limits
  - pydantic>=2
  - pydantic-settings
  # Database and jobs
  - flask-migrate
  - flask-sqlalchemy
  - sqlalchemy>=2
  - psycopg
  - celery
  - redis-py<6.5 # The range that kombu declares.
  # Rasters and geometry
  - numpy
  - scipy
  - rasterio
  - libgdal-jp2openjpeg # Sentinel-2 bands are JPEG 2000.
  - sqlite>=3.45 # The solver otherwise selects a version with which rasterio fails to import.
  - shapely
  - pyproj
  - timezonefinder
  # Language and speech
  - anyascii
  - babel
  - onnxruntime=*=*cpu*
  - pyicu
  - pysoundfile
  - rapidfuzz
  - scikit-learn
  - wordfreq
  # Other
  - cachetools
  - cryptography
  - lxml
  - openpyxl
  - phonenumbers
  - prometheus_client
  - python-dateutil
  - pyyaml
  - requests
  - structlog
  - tenacity
  # Tests and checks
  - aiosmtpd
  - hatchling
  - hypothesis
  - mypy
  - pytest
  - pytest-xdist
  - responses
  - ruff
  - time-machine
  - types-cachetools
  - types-python-dateutil
  - types-pyyaml
  - types-requests
  - websocket-client
