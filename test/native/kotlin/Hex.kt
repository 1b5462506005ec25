package app.viewpair.test

import java.util.HexFormat

fun parseHex(hex: String): ByteArray = HexFormat.of().parseHex(hex)
