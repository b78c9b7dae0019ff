<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="56" android:viewportHeight="56">
    <group android:translateX="-26" android:translateY="-25">
        <path android:fillColor="#FFFFFF" android:pathData="M54,27C43,30 34,44 33,64L54,64zM57.5,40C66,43 72,52 73,64L57.5,64zM29,67.5L79,67.5C76,75 71,78 65,78L43,78C37,78 32,75 29,67.5z" />
    </group>
</vector>
