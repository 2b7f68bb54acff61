"""Create the vaults, devices and records tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "vaults",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("join_token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("encrypted_join_token", sa.Text(), nullable=False),
        sa.Column("latest_version", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("ciphertext_bytes", sa.BigInteger(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_vaults"),
    )
    op.create_table(
        "devices",
        sa.Column("vault_id", sa.Text(), nullable=False),
        sa.Column("device_id_hash", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("vault_id", "device_id_hash", name="pk_devices"),
        sa.ForeignKeyConstraint(
            ["vault_id"], ["vaults.id"], name="fk_devices_vault_id", ondelete="CASCADE"
        ),
    )
    op.create_table(
        "records",
        sa.Column("vault_id", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("ciphertext", sa.Text(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("vault_id", "record_id", name="pk_records"),
        sa.UniqueConstraint("vault_id", "version", name="uq_records_vault_id_version"),
        sa.ForeignKeyConstraint(
            ["vault_id"], ["vaults.id"], name="fk_records_vault_id", ondelete="CASCADE"
        ),
    )


def downgrade() -> None:
    op.drop_table("records")
    op.drop_table("devices")
    op.drop_table("vaults")
