// Runs statements from stdin as react-native-quick-sqlite would, and prints one
// line of JSON for each: its rows, or {"error": message}. See replay.js.
#include <stdio.h>
#include <stdlib.h>

#include "sqlite3.h"

// Every field is "<tag><length>:<bytes>".
static char *readField(char *tag, int *length) {
  if (scanf("%c%d:", tag, length) != 2) return NULL;
  char *text = calloc(*length + 1, 1);
  if (fread(text, 1, *length, stdin) != (size_t)*length) exit(1);
  return text;
}

static void appendString(sqlite3_str *out, const char *text, int length) {
  sqlite3_str_appendchar(out, 1, '"');
  for (int i = 0; i < length; i++) {
    unsigned char c = text[i];
    if (c < ' ' || c == '"' || c == '\\') sqlite3_str_appendf(out, "\\u%04x", c);
    else sqlite3_str_appendchar(out, 1, c);
  }
  sqlite3_str_appendchar(out, 1, '"');
}

static void appendRow(sqlite3_str *out, sqlite3_stmt *statement) {
  sqlite3_str_appendchar(out, 1, '{');
  for (int i = 0; i < sqlite3_column_count(statement); i++) {
    sqlite3_str_appendf(out, "%s\"%w\":", i ? "," : "", sqlite3_column_name(statement, i));
    int type = sqlite3_column_type(statement, i);
    if (type == SQLITE_NULL) {
      sqlite3_str_appendall(out, "null");
    } else if (type == SQLITE_INTEGER || type == SQLITE_FLOAT) {
      char number[32];
      snprintf(number, sizeof number, "%.17g", sqlite3_column_double(statement, i));
      sqlite3_str_appendall(out, number);
    } else {
      const char *text = (const char *)sqlite3_column_text(statement, i);
      appendString(out, text, sqlite3_column_bytes(statement, i));
    }
  }
  sqlite3_str_appendchar(out, 1, '}');
}

static void answer(sqlite3 *db, sqlite3_stmt *statement) {
  sqlite3_str *out = sqlite3_str_new(NULL);
  int status = SQLITE_ERROR;
  for (int row = 0; statement && (status = sqlite3_step(statement)) == SQLITE_ROW; row++) {
    sqlite3_str_appendchar(out, row > 0, ',');
    appendRow(out, statement);
  }
  if (status == SQLITE_DONE) {
    printf("[%s]\n", sqlite3_str_length(out) ? sqlite3_str_value(out) : "");
  } else {
    const char *message = sqlite3_errmsg(db);
    sqlite3_str_reset(out);
    appendString(out, message, snprintf(NULL, 0, "%s", message));
    printf("{\"error\":%s}\n", sqlite3_str_value(out));
  }
  sqlite3_free(sqlite3_str_finish(out));
  sqlite3_finalize(statement);
}

int main(void) {
  sqlite3 *db = NULL;
  sqlite3_stmt *statement = NULL;
  int bound = 0, length;
  char tag, *text;
  while ((text = readField(&tag, &length))) {
    switch (tag) {
      case 'o':
        sqlite3_close(db);
        sqlite3_open(":memory:", &db);
        break;
      case 's':
        bound = 0;
        sqlite3_prepare_v2(db, text, -1, &statement, NULL);
        break;
      case 'x': answer(db, statement); break;
      case 'n': bound++; break;
      case 'i': sqlite3_bind_int64(statement, ++bound, atoll(text)); break;
      case 'd': sqlite3_bind_double(statement, ++bound, atof(text)); break;
      case 't': sqlite3_bind_text(statement, ++bound, text, length, SQLITE_TRANSIENT); break;
    }
    free(text);
  }
  return 0;
}
