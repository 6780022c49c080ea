"""Imports a market data feed. docs/feed-format.md defines the format."""

import logging
from collections import deque
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from itertools import islice

import polars as pl
from sqlalchemy import func, select, text

from fourscore.companies.market_models import FeedState
from fourscore.core.context import get_now
from fourscore.core.database import db
from fourscore.core.locks import hold_job_lock
from fourscore.core.market_calendar import get_last_closed_session
from fourscore.feed.bulk_writes import upsert_rows
from fourscore.feed.checks import check_as_of, check_closes, check_data_kind
from fourscore.feed.corporate_actions import (
    load_actions_after,
    mark_delisted_companies,
    reconcile_actions,
)
from fourscore.feed.latest_prices import update_latest_prices
from fourscore.feed.listings import (
    load_company_ids,
    reject_late_changes,
    rename_companies,
    store_companies,
)
from fourscore.feed.logos import store_logos
from fourscore.feed.manifest import LOGOS_TABLE, Manifest, ManifestFile
from fourscore.feed.models import ImportedFile
from fourscore.feed.parsing import parse_table
from fourscore.feed.quotes import apply_same_day_quotes, load_quotes
from fourscore.feed.source import read_feed_file, read_manifest
from fourscore.feed.table_storage import MODEL_BY_TABLE, store_rows
from fourscore.feed.tables import TABLES

logger = logging.getLogger(__name__)

IMPORT_JOB_NAME = "feed-import"


def import_feed(location: str, report_progress: Callable[[str], None]) -> int:
    """Import the feed at a URL or directory in one transaction. Return the changed file count."""
    with hold_job_lock(IMPORT_JOB_NAME), _begin_feed_transaction():
        manifest = read_manifest(location)
        state = db.session.scalar(select(FeedState))
        if state:
            check_data_kind(manifest, state)
        check_as_of(manifest, state)
        files = _list_changed_files(manifest)
        report_progress(
            f"Importing the feed of {manifest.as_of}: "
            f"{len(files)} of {len(manifest.files)} files changed"
        )
        if files:
            _import_files(location, manifest, files, state, report_progress)
        check_closes(manifest.as_of, (state or manifest).as_of)
        _save_state(manifest)
        return len(files)


def refresh_quotes(location: str) -> int:
    """Import the changed quotes and announced actions. Return how many companies they concern."""
    with _begin_feed_transaction():
        state = db.session.scalar(select(FeedState))
        if state is None:
            return 0
        manifest = read_manifest(location)
        check_data_kind(manifest, state)
        # Only a full import checks asOf, and quotes stay valid when it is ahead.
        as_of = min(manifest.as_of, get_last_closed_session(get_now()))
        manifest = manifest.model_copy(update={"as_of": as_of})
        files = _list_changed_files(manifest)
        quote_files = [file for file in files if file.table == "quotes"]
        if not quote_files:
            return 0
        previous_quotes = load_quotes()
        quoted_ids = _store_known_rows(location, manifest, quote_files, pl.lit(True))
        changed_ids = {company_id for company_id, *_ in load_quotes() - previous_quotes}
        adjusted_ids = _import_announced_actions(location, manifest, files, state)
        updated_ids = apply_same_day_quotes(changed_ids, state.as_of)
        if remaining_ids := (changed_ids - updated_ids) | adjusted_ids:
            update_latest_prices(remaining_ids)
        if quoted_ids:
            _record_files(quote_files)
        return len(quoted_ids | adjusted_ids)


def _import_announced_actions(
    location: str, manifest: Manifest, files: list[ManifestFile], state: FeedState
) -> set[int]:
    """Store the actions after the imported asOf, and return the companies whose actions changed.

    The files are not recorded, so that the next full import reads their other rows.
    """
    action_files = [file for file in files if file.table == "corporate_actions"]
    if not action_files:
        return set()
    previous_actions = load_actions_after(state.as_of)
    _store_known_rows(location, manifest, action_files, pl.col("ex_date") > state.as_of)
    reconcile_actions(action_files[-1].path, state.as_of)
    mark_delisted_companies()
    return {company_id for company_id, *_ in load_actions_after(state.as_of) ^ previous_actions}


def _store_known_rows(
    location: str, manifest: Manifest, files: list[ManifestFile], is_included: pl.Expr
) -> set[int]:
    """Store the included rows of the stored companies, and return the ids of those companies."""
    company_ids = load_company_ids()
    stored_ids: set[int] = set()
    for file in files:
        rows = _read_rows(location, manifest, file).filter(is_included)
        # A company that lists or is renamed today is unknown until the next full import.
        known_rows = rows.filter(pl.col("ticker").is_in(list(company_ids)))
        if skipped_count := rows.height - known_rows.height:
            logger.warning("%s: skipped %d rows with unknown tickers", file.path, skipped_count)
        store_rows(file, known_rows, company_ids, manifest.as_of)
        stored_ids.update(company_ids[ticker] for ticker in known_rows["ticker"])
    return stored_ids


@contextmanager
def _begin_feed_transaction() -> Iterator[None]:
    """Commit or roll back the block, after waiting for any other writer of feed data."""
    try:
        db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended("feed", 0))))
        yield
        db.session.commit()
    finally:
        db.session.rollback()


def _import_files(
    location: str,
    manifest: Manifest,
    files: list[ManifestFile],
    state: FeedState | None,
    report_progress: Callable[[str], None],
) -> None:
    previous_ids = load_company_ids()
    _import_companies(location, manifest, files, state)
    company_ids = load_company_ids()
    table_files = [file for file in files if file.table in MODEL_BY_TABLE]
    changes_by_path = {}
    for number, (file, rows) in enumerate(_read_ahead(location, manifest, table_files), start=1):
        store_rows(file, rows, company_ids, manifest.as_of)
        if file.table == "ticker_changes":
            changes_by_path[file.path] = rows
        report_progress(f"[{number}/{len(table_files)}] {file.path}: {rows.height:,} rows")
    if action_paths := [file.path for file in files if file.table == "corporate_actions"]:
        reconcile_actions(action_paths[-1], (state or manifest).as_of)
    mark_delisted_companies()
    for path, changes in changes_by_path.items():
        reject_late_changes(path, changes, previous_ids, company_ids)
    logo_files = [file for file in files if file.table == LOGOS_TABLE]
    stored_logo_files = store_logos(location, logo_files, company_ids)
    _record_files([file for file in files if file.table != LOGOS_TABLE] + stored_logo_files)

    # Autovacuum cannot see this transaction's rows, and the next queries need their statistics.
    table_names = {MODEL_BY_TABLE[file.table].__tablename__ for file in table_files}
    db.session.execute(text(f"ANALYZE {', '.join(['companies', *sorted(table_names)])}"))
    update_latest_prices(company_ids.values())


def _import_companies(
    location: str, manifest: Manifest, files: list[ManifestFile], state: FeedState | None
) -> None:
    companies, changes = (
        [_read_rows(location, manifest, file) for file in files if file.table == table]
        for table in ("companies", "ticker_changes")
    )
    if state and companies and changes:
        rename_companies(pl.concat(changes), set(pl.concat(companies)["ticker"]), state.as_of)
    for rows in companies:
        store_companies(rows)


def _read_ahead(
    location: str, manifest: Manifest, files: list[ManifestFile]
) -> Iterator[tuple[ManifestFile, pl.DataFrame]]:
    """Yield each file's rows, and download and parse the next file while the caller stores them."""
    with ThreadPoolExecutor(max_workers=1) as executor:
        futures = (executor.submit(_read_rows, location, manifest, file) for file in files)
        pending = deque(islice(futures, 1))
        for file in files:
            pending.extend(islice(futures, 1))
            yield file, pending.popleft().result()


def _read_rows(location: str, manifest: Manifest, file: ManifestFile) -> pl.DataFrame:
    content = read_feed_file(location, file)
    return parse_table(content, file.path, TABLES[file.table], manifest.as_of)


def _list_changed_files(manifest: Manifest) -> list[ManifestFile]:
    imported = set(db.session.execute(select(ImportedFile.path, ImportedFile.sha256)))
    return [file for file in manifest.files if (file.path, file.sha256) not in imported]


def _record_files(files: list[ManifestFile]) -> None:
    schema = {"path": pl.String, "sha256": pl.String}
    rows = pl.DataFrame([(file.path, file.sha256) for file in files], schema, orient="row")
    upsert_rows(ImportedFile, rows, ["path"])


def _save_state(manifest: Manifest) -> None:
    db.session.merge(
        FeedState(
            id=1,
            source=manifest.source,
            is_simulated=manifest.is_simulated,
            as_of=manifest.as_of,
            benchmark_name=manifest.benchmark_name,
            imported_at=get_now(),
        )
    )
