# The oldest system that conda-lock solves for. timezonefinder's h3 needs this glibc.
subdirs:
  linux-64:
    packages:
      __glibc: "2.34"
      __linux: "5.10"
      __unix: "0"
