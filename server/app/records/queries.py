"""The two bulk statements, as SQL that the benchmark also runs directly through psycopg."""

# The caller holds the vault's row lock, so `stored` cannot change before the insert.
# Only accepted records take a version, which makes a repeated batch leave the counter alone.
# LIMIT 1 keeps the join a primary key lookup per record; a plain join can scan the whole vault.
UPSERT_RECORDS_SQL = """
WITH accepted AS (
    SELECT
        uploaded.*,
        %(latest_version)s + row_number() OVER (ORDER BY uploaded.batch_index) AS version,
        octet_length(uploaded.ciphertext) - coalesce(stored.byte_count, 0) AS added_bytes
    FROM ROWS FROM (
        jsonb_to_recordset(%(batch_json)s::jsonb -> 'records')
        AS (record_id uuid, updated_at bigint, deleted boolean, ciphertext text)
    ) WITH ORDINALITY AS uploaded (record_id, updated_at, deleted, ciphertext, batch_index)
    LEFT JOIN LATERAL (
        SELECT updated_at, octet_length(ciphertext) AS byte_count
        FROM records
        WHERE vault_id = %(vault_id)s AND record_id = uploaded.record_id
        LIMIT 1
    ) AS stored ON true
    WHERE stored.updated_at IS NULL OR uploaded.updated_at > stored.updated_at
), upserted AS (
    INSERT INTO records (vault_id, record_id, updated_at, deleted, ciphertext, version)
    SELECT %(vault_id)s, record_id, updated_at, deleted, ciphertext, version FROM accepted
    ON CONFLICT (vault_id, record_id) DO UPDATE SET
        updated_at = excluded.updated_at,
        deleted = excluded.deleted,
        ciphertext = excluded.ciphertext,
        version = excluded.version
)
SELECT record_id::text, added_bytes FROM accepted
"""

# The first record is always included, so one larger than max_bytes cannot stall a reader.
SELECT_PAGE_SQL = """
SELECT record_id::text, updated_at, deleted, ciphertext, version
FROM (
    SELECT *, sum(octet_length(ciphertext)) OVER (ORDER BY version) AS cumulative_bytes
    FROM records
    WHERE vault_id = %(vault_id)s AND version > %(since)s
    ORDER BY version
    LIMIT %(max_records)s
) AS page
WHERE cumulative_bytes <= greatest(%(max_bytes)s, octet_length(ciphertext))
ORDER BY version
"""
