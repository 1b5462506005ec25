package app.viewpair.test

import java.lang.reflect.InvocationTargetException
import java.lang.reflect.Method
import kotlin.system.exitProcess

/** The Kotlin distribution includes assertions but no JUnit, so `main` runs the methods that carry this. */
annotation class Test

fun main(testClassNames: Array<String>) {
  val tests = testClassNames.flatMap { className ->
    val methods = Class.forName("app.viewpair.test.$className").declaredMethods
    methods.filter { it.isAnnotationPresent(Test::class.java) }.sortedBy { it.name }
  }
  val failureCount = tests.count { !runTest(it) }
  println("${tests.size - failureCount} passed, $failureCount failed")
  exitProcess(if (tests.isNotEmpty() && failureCount == 0) 0 else 1)
}

/** Each test gets a new instance of its class, which is closed afterwards if it is `AutoCloseable`. */
private fun runTest(method: Method): Boolean {
  val title = "${method.declaringClass.simpleName}: ${method.name}"
  val instance = method.declaringClass.getDeclaredConstructor().newInstance()
  try {
    method.invoke(instance)
    println("PASS $title")
    return true
  } catch (error: InvocationTargetException) {
    println("FAIL $title\n${error.targetException.stackTraceToString()}")
    return false
  } finally {
    (instance as? AutoCloseable)?.close()
  }
}
