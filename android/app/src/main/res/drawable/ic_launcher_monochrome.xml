<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#121212" android:pathData="M54,27C43,30 34,44 33,64L54,64zM57.5,40C66,43 72,52 73,64L57.5,64zM29,67.5L79,67.5C76,75 71,78 65,78L43,78C37,78 32,75 29,67.5z" />
</vector>
