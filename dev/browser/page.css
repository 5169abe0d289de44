/* A phone draws no ring around the field that is being typed in. */
input:focus,
textarea:focus,
select:focus {
  outline: none;
}
