"""`python -m dev.write_feed DIRECTORY AS_OF COMPANY_COUNT` writes a simulated feed."""

import sys
from datetime import date
from pathlib import Path

from dev.simulated_feed import write_simulated_feed

if __name__ == "__main__":
    output_directory, as_of, company_count = sys.argv[1:]
    write_simulated_feed(Path(output_directory), date.fromisoformat(as_of), int(company_count))
