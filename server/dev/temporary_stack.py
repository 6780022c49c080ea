"""Runs the development stack on a database that is dropped on exit, for the browser tests."""

import os
import sys
from tempfile import TemporaryDirectory

from dev.__main__ import main
from dev.databases import create_temporary_database

if __name__ == "__main__":
    with create_temporary_database("e2e") as database_url, TemporaryDirectory() as data_root:
        os.environ.update(DATABASE_URL=database_url, DEV_DATA_ROOT=data_root)
        sys.exit(main())
