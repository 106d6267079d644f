-- Provides the gin_trgm_ops operator class of the search indexes.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
