package app.viewpair.test

import app.viewpair.link.AesGcm
import java.io.File
import kotlin.test.assertContentEquals
import kotlin.test.assertFailsWith
import kotlin.test.assertNull

private val OBJECT_PATTERN = Regex("""\{[^}]+}""")
private val HEX_FIELD_PATTERN = Regex("\"(key|nonce|plaintext|ciphertext)\": \"([0-9a-f]*)\"")

private class CipherVector(fields: Map<String, ByteArray>) {
  val key by fields
  val nonce by fields
  val plaintext by fields
  val ciphertext by fields
}

class AesGcmTest {
  // The JDK has no JSON parser, and the file is a flat list of hexadecimal strings.
  private val vectors = OBJECT_PATTERN.findAll(File("test/link/cipherVectors.json").readText()).toList().map { match ->
    CipherVector(HEX_FIELD_PATTERN.findAll(match.value).associate { it.groupValues[1] to parseHex(it.groupValues[2]) })
  }
  private val vector = vectors.last()

  @Test
  fun `encrypts each TypeScript vector`() {
    vectors.forEach { assertContentEquals(it.ciphertext, AesGcm.encrypt(it.key, it.nonce, it.plaintext)) }
  }

  @Test
  fun `decrypts each TypeScript vector`() {
    vectors.forEach { assertContentEquals(it.plaintext, AesGcm.decrypt(it.key, it.nonce, it.ciphertext)) }
  }

  @Test
  fun `returns null for a changed byte`() {
    vector.ciphertext[0] = vector.ciphertext[0].inc()

    assertNull(AesGcm.decrypt(vector.key, vector.nonce, vector.ciphertext))
  }

  @Test
  fun `returns null for a ciphertext shorter than its tag`() {
    assertNull(AesGcm.decrypt(vector.key, vector.nonce, ByteArray(15)))
  }

  @Test
  fun `encrypts each message under its own nonce`() {
    val (message) = AesGcm.encryptMessages(vector.key, listOf(vector.nonce + vector.plaintext))

    assertContentEquals(vector.nonce + vector.ciphertext, message)
  }

  @Test
  fun `omits the messages that are truncated or forged`() {
    val messages = listOf(ByteArray(3), vector.nonce + vector.ciphertext, ByteArray(40))

    assertContentEquals(vector.nonce + vector.plaintext, AesGcm.decryptMessages(vector.key, messages).single())
  }

  @Test
  fun `rejects a key that would select AES-128`() {
    assertFailsWith<IllegalArgumentException> { AesGcm.encrypt(ByteArray(16), vector.nonce, vector.plaintext) }
  }
}
