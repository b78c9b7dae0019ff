<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#EFCA08" android:pathData="M55.5,43a12.5,12.5 0 1,1 25,0a12.5,12.5 0 1,1 -25,0z" />
    <path android:fillColor="#121212" android:pathData="M54,27C43,30 34,44 33,64L54,64zM57.5,40C66,43 72,52 73,64L57.5,64zM29,67.5L79,67.5C76,75 71,78 65,78L43,78C37,78 32,75 29,67.5z" />
    <path android:strokeColor="#BBDEF0" android:strokeWidth="1.4" android:pathData="M40,36L54.5,41M34,46L54.5,49.5M32,55.5L54.5,57" />
</vector>
