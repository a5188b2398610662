<!-- The mark of assets/icon.svg, whose 72-unit viewBox is the visible area of the 108 dp layer. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="18"
        android:translateY="18">
        <path
            android:pathData="M21,17 h30 a4,4 0 0 1 4,4 v30 a4,4 0 0 1 -4,4 h-30 a4,4 0 0 1 -4,-4 v-30 a4,4 0 0 1 4,-4 z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4" />
        <path
            android:fillColor="#EDA94F"
            android:pathData="M28,28 h16 v16 h-16 z" />
    </group>
</vector>
